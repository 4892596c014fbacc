import type {Notice} from '../../../domain/notices/notice';
import type {NoticeTray} from '../../../src/services/push';
import {describeNotice} from '../../../src/utils/describeNotice';
import {readPanel} from '../panel/requests';
import './noticeTray.css';

const listeners = new Set<(notice: Notice) => void>();

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
) => {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
};

const tray = document.body.appendChild(
  element('div', {id: 'tray', role: 'log', ariaLabel: 'Notifications'}),
);

const isAllowed = async () =>
  !(await readPanel()).faults.some(
    ({name, on}) => name === 'notificationsDenied' && on,
  );

/** Shows a notice over the app, as the phone's own banner would. */
export const noticeTray: NoticeTray = {
  askPermission: isAllowed,

  async show(notice) {
    if (!(await isAllowed())) {
      return false;
    }
    const {title, body} = describeNotice(notice);
    const open = () => listeners.forEach(listener => listener(notice));
    const banner: HTMLElement = element(
      'div',
      {onclick: () => banner.remove()},
      element('button', {onclick: open}, element('strong', {}, title), body),
      element('button', {ariaLabel: 'Dismiss'}, '×'),
    );
    tray.prepend(banner);
    return true;
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  clear: () => tray.replaceChildren(),
};
