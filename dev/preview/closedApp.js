import './systemUi.css';

const OPEN_EVENT = 'openapp';

export const openApp = () => window.dispatchEvent(new Event(OPEN_EVENT));

export const onAppOpen = listener =>
  window.addEventListener(OPEN_EVENT, listener, { once: true });

export const isAppClosed = () => document.querySelector('.launcher') !== null;

/** Shows a launcher in place of the app. Resolves once its icon, a notification or a push opens the app. */
export async function waitUntilOpened() {
  const launcher = document.createElement('button');
  launcher.className = 'launcher';
  launcher.textContent = 'Open Kinbell';
  launcher.addEventListener('click', openApp);
  document.body.append(launcher);

  await new Promise(onAppOpen);
  launcher.remove();
}
