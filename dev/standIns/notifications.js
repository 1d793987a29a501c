import { bundledSounds } from '@assets/bundledSounds';
import { isAppClosed, onAppOpen, openApp } from '../preview/closedApp';

const SOUND_NAMES = { alerts: 'alarm', calls: 'ring', notices: 'chime' };

const createElement = (tagName, properties, children = []) => {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
};

/** Draws notifications in the page. Over the open app only ringing ones show, as it has no shade. */
export const createNotificationsStandIn = () => {
  const tray = createElement('div', { className: 'notification-tray' });
  const cardsById = new Map();
  let handlePress;

  const cancel = async id => {
    cardsById.get(id)?.remove();
    cardsById.delete(id);
  };

  const createCard = notification => {
    const { id, channel, title, body, payload, actions = [] } = notification;
    const createPressHandler = action => event => {
      event.stopPropagation();
      if (action.opensApp) {
        openApp();
      }
      handlePress({ actionId: action.id, notificationId: id, payload });
    };
    const card = createElement(
      'article',
      {
        className: 'notification',
        onclick: createPressHandler({ id: 'default', opensApp: true }),
      },
      [
        createElement('strong', { textContent: title }),
        createElement('p', { textContent: body }),
        ...actions.map(action =>
          createElement('button', {
            textContent: action.label,
            onclick: createPressHandler(action),
          }),
        ),
      ],
    );
    const loop = Boolean(notification.ringDurationMs);
    card.dataset.testid = loop ? 'ringing-notification' : 'notification';
    if (channel in SOUND_NAMES) {
      const src = bundledSounds[SOUND_NAMES[channel]];
      card.append(createElement('audio', { src, loop, autoplay: true }));
    }
    return card;
  };

  document.body.append(tray);
  onAppOpen(() =>
    tray
      .querySelectorAll('[data-testid=notification]')
      .forEach(card => card.remove()),
  );

  return {
    async display(notification) {
      const { id, ringDurationMs } = notification;
      cancel(id);
      if (!ringDurationMs && !isAppClosed()) {
        return;
      }
      const card = createCard(notification);
      cardsById.set(id, card);
      tray.append(card);
      if (ringDurationMs) {
        setTimeout(() => card.remove(), ringDurationMs);
      }
    },
    cancel,
    cancelAll: () => Promise.all([...cardsById.keys()].map(cancel)),
    onPress: async handler => {
      handlePress = handler;
    },
  };
};
