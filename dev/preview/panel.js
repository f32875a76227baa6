// The dev panel beside the phone frame.

const phone = document.getElementById('phone');
const controls = document.getElementById('controls').elements;

const getPreview = () => phone.contentWindow.preview;

const restartApp = async changeState => {
    const preview = await getPreview();
    await preview.restart(() => changeState(preview));
};

// A page in an iframe takes prefers-color-scheme from the iframe element's color-scheme.
const applyColorScheme = () => {
    document.body.dataset.scheme = controls.scheme.value;
};

const showOutput = ({ filePath, mimeType, text }) => {
    // The preview's PDF files hold HTML, which the browser can print.
    const isPdf = mimeType === 'application/pdf';
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
        new Blob([text], { type: `${isPdf ? 'text/html' : (mimeType ?? 'text/plain')};charset=utf-8` }),
    );
    link.textContent = filePath?.split('/').pop() ?? text.slice(0, 40);
    link.target = '_blank';
    if (filePath && !isPdf) {
        link.download = link.textContent;
    }
    document.getElementById('outputs').prepend(link);
};

document.querySelectorAll('[data-profession]').forEach(button => {
    button.onclick = () =>
        restartApp(preview =>
            preview.seed({ sample: button.dataset.profession, isPremium: controls.isPremium.checked }),
        );
});
controls.today.onchange = () =>
    restartApp(preview => preview.setNow(controls.today.value && `${controls.today.value}T09:00`));
controls.scheme.onchange = applyColorScheme;
controls.billingMode.onchange = async () =>
    (await getPreview()).services.billing.setMode(controls.billingMode.value);
controls.expire.onclick = async () => (await getPreview()).services.billing.expireSubscription();
controls.reinstall.onclick = () => restartApp(preview => preview.clearAppData());
controls.resetAll.onclick = () => {
    localStorage.clear();
    window.location.reload();
};

phone.onload = async () => {
    const { services } = await getPreview();
    controls.billingMode.value = services.billing.getState().mode;
    controls.today.value = services.clock.now().toLocaleDateString('sv');
};
phone.src = 'phone.html';

window.addEventListener('message', event => event.data.output && showOutput(event.data.output));

controls.scheme.value = window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
applyColorScheme();
