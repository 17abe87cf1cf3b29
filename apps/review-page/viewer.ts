import { find } from './dom';

function mediaOf({ href, dataset }: HTMLAnchorElement, alt: string) {
  if (dataset.view === 'photo') return Object.assign(new Image(), { src: href, alt });
  const playback = { controls: true, autoplay: true, playsInline: true };
  return Object.assign(document.createElement('video'), { src: href, ...playback });
}

/** Opens photos and videos over the page, so that the reviewer keeps their place. */
export function startViewer() {
  const viewer = find<HTMLDialogElement>('#viewer');
  const stage = find('div', viewer);

  document.addEventListener('click', (event) => {
    const link = event.target instanceof Element && event.target.closest('[data-view]');
    if (!(link instanceof HTMLAnchorElement)) return;
    event.preventDefault();
    const name = link.closest('article')?.getAttribute('aria-label') ?? '';
    const media = mediaOf(link, link.getAttribute('aria-label') ?? name);
    media.addEventListener('error', () => {
      if (media.isConnected) stage.replaceChildren('This did not load. Close it and try again.');
    });
    find('span', viewer).textContent = name;
    stage.replaceChildren(media);
    viewer.showModal();
  });
  viewer.addEventListener('close', () => stage.replaceChildren());
}
