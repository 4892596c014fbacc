import type {Residence} from '../../core/places';
import {textOf, type Answers} from '../../core/forms/form';
import {personSchema, type Person} from '../../safety/plan';
import type {EmergencyDetails} from '../../safety/sharing';

export const contactAnswers = (contact?: Person | null): Answers =>
  contact ? {contactName: contact.name, contactPhone: contact.number} : {};

/** The emergency details with what an intake adds to them, or null if it adds nothing. A place that was given for sessions stays. */
export function detailsAfter(
  answers: Answers,
  given: EmergencyDetails | null | undefined,
  home: Residence,
): EmergencyDetails | null {
  const {data: contact = given?.contact ?? null} = personSchema.safeParse({
    name: answers.contactName ?? answers.contactRelation,
    number: answers.contactPhone,
  });
  const details = {
    country: given?.country ?? home,
    address:
      given?.address ??
      [answers.address, answers.city].map(textOf).filter(Boolean).join(', '),
    contact,
  };
  return JSON.stringify(details) === JSON.stringify(given) ? null : details;
}
