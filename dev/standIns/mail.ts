import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {HOST} from '../addresses';
import type {StandInOptions} from './core/standIn';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** An SMTP inbox that delivers nothing. */
export async function mailStandIn({broken}: StandInOptions, port: number) {
  const state = {inbox: [] as ReceivedMail[]};
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, done) =>
      done(broken.has('mailDown') ? new Error('Try again later') : null),
    async onData(stream, {envelope}, done) {
      const {subject = '', text = ''} = await PostalMime.parse(
        await buffer(stream),
      );
      state.inbox.push(
        ...envelope.rcptTo.map(({address}) => ({to: address, subject, text})),
      );
      done();
    },
  });
  // A sender that drops its connection is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, HOST);
  await once(listener, 'listening');

  return {
    state,
    faults: {mailDown: 'The mail server refuses mail'},
    port: (listener.address() as AddressInfo).port,
    close: () => new Promise<void>(closed => smtp.close(closed)),
  };
}
