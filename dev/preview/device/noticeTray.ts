import type {Notice} from '../../../domain/notices/notice';
import {SECOND} from '../../../domain/core/time';
import type {
  NoticeTray,
  ScheduledNotice,
  WordedNotice,
} from '../../../src/services/device/noticeTray';
import {askPanel, isBroken} from '../panel/requests';
import './noticeTray.css';

const FAULT = 'notificationsDenied';

/** What the phone's system holds. It outlives a reload, as the system outlives the app. */
const system: {
  shown: WordedNotice[];
  scheduled: ScheduledNotice[];
  isDenied: boolean;
  timesAsked: number;
} = {
  shown: [],
  scheduled: [],
  isDenied: false,
  timesAsked: 0,
  ...JSON.parse(sessionStorage.getItem('tray') ?? '{}'),
};

let open: ((notice: Notice) => void) | undefined;
/** A tap from before the app listens. */
let tapped: Notice | undefined;

function handOver() {
  if (open && tapped) {
    open(tapped);
    tapped = undefined;
  }
}

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
) => {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
};

const shade = document.body.appendChild(element('details', {id: 'tray'}));

function bannerOf({title, body, notice}: WordedNotice) {
  const tap = () => {
    shade.open = false;
    tapped = notice;
    handOver();
  };
  return element(
    'div',
    {onclick: () => change(without(notice.id))},
    element('button', {onclick: tap}, element('strong', {}, title), body),
    element('button', {ariaLabel: 'Dismiss'}, '×'),
  );
}

const without = (id: string) => ({
  shown: system.shown.filter(({notice}) => notice.id !== id),
  scheduled: system.scheduled.filter(({notice}) => notice.id !== id),
});

async function change(changes: Partial<typeof system>) {
  const {shown} = Object.assign(system, changes);
  sessionStorage.setItem('tray', JSON.stringify(system));
  shade.hidden = shown.length === 0;
  shade.replaceChildren(
    element('summary', {}, `${shown.length} · ${shown[0]?.title ?? ''}`),
    ...shown.map(bannerOf),
  );
}

function show(worded: WordedNotice) {
  const {shown, scheduled} = without(worded.notice.id);
  return change({scheduled, shown: [worded, ...shown]});
}

change({});
setInterval(
  () =>
    system.scheduled.filter(({ringsAt}) => ringsAt <= Date.now()).forEach(show),
  SECOND,
);

/** A tab at the phone's top edge, which pulls down as a notification shade does. */
export const noticeTray: NoticeTray = {
  async permission() {
    // In airplane mode the last answer stands.
    system.isDenied = await isBroken(FAULT).catch(() => system.isDenied);
    return system.isDenied ? 'denied' : 'granted';
  },
  askPermission: () => change({timesAsked: system.timesAsked + 1}),
  openSettings: () => askPanel('fault', {name: FAULT, on: false}),
  show,
  schedule: worded =>
    change({scheduled: [...without(worded.notice.id).scheduled, worded]}),
  scheduled: async () => system.scheduled,
  remove: id => change(without(id)),
  onOpen(listener) {
    open = listener;
    queueMicrotask(handOver);
    return () => {
      open = undefined;
    };
  },
  clear: () => change({shown: [], scheduled: []}),
};
