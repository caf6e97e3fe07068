import { createConnectivityStore } from '@/services/connectivity';

/** Follows the browser's online state. The scenario panel overrides it with `setState`. */
export const previewConnectivity = createConnectivityStore();

function copyBrowserState(): void {
  previewConnectivity.setState({ isOnline: navigator.onLine });
}

copyBrowserState();
window.addEventListener('online', copyBrowserState);
window.addEventListener('offline', copyBrowserState);
