// Entry point of the browser preview. window.preview resolves to the controls that the dev panel, the browser
// tests and the benchmark use. With ?transient in the address, the database is not saved between reloads.
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { toDateString } from '../../src/utils/dates';
import { buildSampleData } from '../sampleData';
import { generateYears } from '../sampleData/generateYears';
import { clearAppData, seedServices } from '../seedServices';
import { NOW_STORAGE_KEY, createBrowserServices } from './browserServices';

const startPreview = async () => {
    const isPersistent = !new URLSearchParams(window.location.search).has('transient');
    const services = await createBrowserServices({ isPersistent });
    let root;

    const mountApp = () => {
        root = createRoot(document.getElementById('root'));
        root.render(<App services={services} />);
    };

    /** Unmounts the app, awaits changeState() and launches the app again. */
    const restart = async changeState => {
        root.unmount();
        await changeState?.();
        mountApp();
    };

    const setNow = dateTime => {
        services.clock.setNow(dateTime);
        localStorage.setItem(NOW_STORAGE_KEY, dateTime);
    };

    /**
     * Takes the options of seedServices. With `sample`, a profession, they are merged over its sample data, and
     * `yearCount` replaces that data with as many years of a heavy user's records.
     */
    const seed = ({ sample, yearCount, settings, tables, isPremium }) => {
        const today = toDateString(services.clock.now());
        const sampleData =
            sample && buildSampleData({ profession: sample, today, createId: services.createId });
        const baseTables = yearCount
            ? generateYears({ yearCount, today, createId: services.createId })
            : sampleData?.tables;
        return seedServices(services, {
            settings: { ...sampleData?.settings, ...settings },
            tables: { ...baseTables, ...tables },
            isPremium,
        });
    };

    mountApp();
    return { services, restart, setNow, seed, clearAppData: () => clearAppData(services) };
};

window.preview = startPreview();
