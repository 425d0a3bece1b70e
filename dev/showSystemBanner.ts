import './systemBanner.css';

const DEFAULT_DURATION_MS = 6_000;

interface SystemBanner {
  title: string;
  body: string;
  durationMs?: number;
  onPress?: () => void;
}

let visibleBanner: HTMLElement | null = null;

/** Imitates a phone's notification banner, outside the React tree. Returns its dismissal. */
export function showSystemBanner({
  title,
  body,
  durationMs = DEFAULT_DURATION_MS,
  onPress,
}: SystemBanner): () => void {
  const banner = document.createElement('button');
  const dismissBanner = (): void => banner.remove();
  banner.className = 'system-banner';
  banner.dataset.testid = 'system-banner';
  banner.append(createLine('strong', title), createLine('span', body));
  banner.addEventListener('click', () => {
    dismissBanner();
    onPress?.();
  });

  visibleBanner?.remove();
  visibleBanner = document.body.appendChild(banner);
  setTimeout(dismissBanner, durationMs);
  return dismissBanner;
}

function createLine(tagName: 'strong' | 'span', textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { dir: 'auto', textContent });
}
