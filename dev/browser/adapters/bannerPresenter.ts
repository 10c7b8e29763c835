import type { PushMessage } from '@lintel/domain';
import type { NotificationPresenter } from '../../../mobile/native/push/notificationPresenter';
import type { Permissions } from '../../../mobile/src/services';

const BANNER_VISIBILITY_MS = 15_000;

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

function createBanner({ title, body, imageUrl }: PushMessage): HTMLElement {
  const text = document.createElement('div');
  text.append(
    createTextElement('small', 'Lintel · now'),
    createTextElement('strong', title),
    createTextElement('span', body),
  );
  const banner = document.createElement('button');
  banner.className = 'notification';
  banner.append(text);
  if (imageUrl) {
    const image = Object.assign(new Image(), { src: imageUrl, alt: '' });
    image.onerror = () => image.remove();
    banner.append(image);
  }
  // Takes the place of a phone's swipe.
  const dismissMark = createTextElement('span', '×');
  dismissMark.className = 'dismiss';
  dismissMark.ariaHidden = 'true';
  dismissMark.onclick = event => {
    event.stopPropagation();
    banner.remove();
  };
  banner.append(dismissMark);
  return banner;
}

/** Draws notifications in `container`, in the style of a phone's banners. */
export function createBannerPresenter(
  container: HTMLElement,
  permissions: Permissions,
): NotificationPresenter {
  const bannerByCollapseKey = new Map<string, HTMLElement>();
  let pressHandler: ((message: PushMessage) => void) | undefined;
  return {
    async displayNotification(message) {
      if ((await permissions.checkPermission('notifications')) !== 'granted') {
        return false;
      }
      const banner = createBanner(message);
      banner.onclick = () => {
        banner.remove();
        pressHandler?.(message);
      };
      bannerByCollapseKey.get(message.collapseKey)?.remove();
      bannerByCollapseKey.set(message.collapseKey, banner);
      container.prepend(banner);
      setTimeout(() => banner.remove(), BANNER_VISIBILITY_MS);
      return true;
    },
    async clearNotifications() {
      container.replaceChildren();
    },
    setPressHandler(handler) {
      pressHandler = handler;
    },
  };
}
