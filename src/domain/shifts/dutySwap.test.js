import { appendNoteLine } from './dutySwap';

test('adds the swap note under an existing note', () => {
    expect(appendNoteLine({ note: 'Acil' }, 'Ayşe ile').note).toBe('Acil\nAyşe ile');
});

test('keeps a note that has no room for the swap note', () => {
    const note = 'a'.repeat(2000);

    expect(appendNoteLine({ note }, 'Ayşe ile').note).toBe(note);
});
