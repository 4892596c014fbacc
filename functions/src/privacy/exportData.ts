import {Timestamp, type Firestore} from 'firebase-admin/firestore';
import {sideOf} from '../../../domain/booking/booking';
import {patientPaymentOf, type Payment} from '../../../domain/payments/payment';
import {
  readExportPageCall,
  recordExportCall,
} from '../../../domain/privacy/export';
import {decisionOn} from '../../../domain/privacy/inventory';
import {Refusal} from '../../../domain/refusal';
import {resultFor} from '../../../domain/support/cases/ownCase';
import type {SupportCase} from '../../../domain/support/cases/supportCase';
import {collectionNamed, threads} from '../collections';
import {audit} from '../core/auditLog';
import {handle} from '../core/endpoint';
import {decryptBankAccount} from '../payments/earnings/payoutDetails';
import {accountReader} from '../support/cases/reader';
import {caseTextOf} from '../support/cases/storedCase';
import {exportable} from './exportable';
import {ownedBy, pageOf} from './owned';

async function ownThread(db: Firestore, userId: string, threadId: string) {
  const stored = await threads(db).doc(threadId).get();
  const thread = stored.data();
  if (!thread || !sideOf(thread, userId)) {
    throw new Refusal('notFound');
  }
  return stored.ref;
}

export const readExportPage = handle(
  readExportPageCall,
  async (context, caller, {source, after}) => {
    const {db} = context;
    const {section} = source;
    const {docs, next} = await pageOf(
      'threadId' in source
        ? collectionNamed(
            await ownThread(db, caller.id, source.threadId),
            section,
          )
        : ownedBy(db, caller, section),
      after,
    );
    const permitted = await exportable(db, caller, section, docs);
    const documents = permitted.map(document => {
      const fields = document.data();
      if (section === 'payments' && caller.role === 'patient') {
        return {...patientPaymentOf(fields as Payment), id: document.id};
      }
      if (section === 'payoutDetails') {
        fields.account =
          decryptBankAccount(context, caller.id, fields.encryptedAccount) ??
          null;
      } else if (section === 'supportCases') {
        const {side} = accountReader(caller);
        fields.result = resultFor(fields as SupportCase, 'opener', side);
        fields.text = caseTextOf(context, document);
      } else if (section === 'caseMessages') {
        fields.text = caseTextOf(context, document);
      }
      for (const [name, value] of Object.entries(fields)) {
        fields[name] = value instanceof Timestamp ? value.toMillis() : value;
      }
      decisionOn(section).omit?.forEach(field => delete fields[field]);
      return {id: document.id, ...fields};
    });
    return {documents, next};
  },
);

export const recordExport = handle(
  recordExportCall,
  async (context, {id}, details) => {
    await audit(context, {
      action: 'dataExported',
      actorId: id,
      subjectId: id,
      details,
    });
    return null;
  },
);
