import {supportCases} from '../collections';
import type {Job} from '../core/area';

const MOST_IN_A_MAIL = 200;

/** One e-mail for all the new cases, with no name, reason or text in it. */
export const announceCases: Job = {
  name: 'announceCases',
  schedule: 'every 5 minutes',
  backlog: null,
  async run({db, mail, settings}) {
    const {docs, size} = await supportCases(db)
      .where('announced', '==', false)
      .limit(MOST_IN_A_MAIL)
      .get();
    if (size === 0) {
      return;
    }
    const lines = docs.map(stored => `${stored.id} ${stored.data().kind}`);
    await mail.send({
      to: settings.OPERATOR_EMAIL,
      subject: `New support cases in Amaina: ${size}`,
      text: `${lines.join('\n')}\n\nRead one with: npm run operator -- read-case <id>`,
    });
    await Promise.all(docs.map(({ref}) => ref.update({announced: true})));
  },
};
