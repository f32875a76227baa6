// The dev panel beside the phone frame.
import { toDateString } from '../../src/utils/dates';
import { BILLING_MODES } from '../FakeBilling';

const phone = document.getElementById('phone');
const controls = document.getElementById('controls').elements;

const getPreview = () => phone.contentWindow.preview;

const getBilling = async () => (await getPreview()).services.billing;

const showPreviewState = async () => {
    const { services } = await getPreview();
    controls.billingMode.value = services.billing.getState().mode;
    controls.today.value = toDateString(services.clock.now());
};

const restartApp = async changeState => {
    const preview = await getPreview();
    await preview.restart(() => changeState(preview));
};

// Sample data resets the store, including its mode.
const loadSampleData = async profession => {
    await restartApp(preview => preview.seed({ sample: profession, isPremium: controls.isPremium.checked }));
    await showPreviewState();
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
    button.onclick = () => loadSampleData(button.dataset.profession);
});
controls.today.onchange = () =>
    restartApp(preview => preview.setNow(controls.today.value && `${controls.today.value}T09:00`));
controls.scheme.onchange = applyColorScheme;
controls.billingMode.append(...BILLING_MODES.map(mode => new Option(mode)));
controls.billingMode.onchange = async () => (await getBilling()).setMode(controls.billingMode.value);
controls.approve.onclick = async () => (await getBilling()).approvePendingPurchase();
controls.decline.onclick = async () => (await getBilling()).declinePendingPurchase();
controls.expire.onclick = async () => (await getBilling()).expireSubscription();
controls.reinstall.onclick = () => restartApp(preview => preview.clearAppData());
controls.resetAll.onclick = () => {
    localStorage.clear();
    window.location.reload();
};

phone.onload = showPreviewState;
phone.src = 'phone.html';

window.addEventListener('message', event => event.data.output && showOutput(event.data.output));

controls.scheme.value = window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
applyColorScheme();
