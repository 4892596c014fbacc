import type {z} from 'zod';
import {Refusal} from '../../../domain/refusal';
import {
  answerCaseAsVisitorCall,
  answerCaseCall,
  askTeamAsVisitorCall,
  askTeamCall,
  listOwnCasesAsVisitorCall,
  listOwnCasesCall,
  MOST_CASES_LISTED,
  readOwnCaseAsVisitorCall,
  readOwnCaseCall,
} from '../../../domain/support/cases/calls';
import {callServer, signedInId} from '../core/backend';
import type {Services} from '../core/services';
import {helpStorageOf} from './helpStorage';

async function knownSecret(services: Services) {
  const secret = await helpStorageOf(services).findSecret();
  if (!secret) {
    throw new Refusal('notFound');
  }
  return secret;
}

export async function askTeam(
  services: Services,
  input: z.input<typeof askTeamCall.input>,
) {
  const {backend} = services;
  if (signedInId(backend)) {
    return callServer(backend, askTeamCall, input);
  }
  const secret = await helpStorageOf(services).ensureSecret();
  return callServer(backend, askTeamAsVisitorCall, {...input, secret});
}

/** A visitor who has never written asks the server nothing. */
export async function listOwnCases(services: Services, wanted: number) {
  const {backend} = services;
  const count = Math.min(wanted, MOST_CASES_LISTED);
  if (signedInId(backend)) {
    return callServer(backend, listOwnCasesCall, {count});
  }
  const secret = await helpStorageOf(services).findSecret();
  return secret
    ? callServer(backend, listOwnCasesAsVisitorCall, {count, secret})
    : [];
}

export const readOwnCase = async (services: Services, caseId: string) =>
  signedInId(services.backend)
    ? callServer(services.backend, readOwnCaseCall, {caseId})
    : callServer(services.backend, readOwnCaseAsVisitorCall, {
        caseId,
        secret: await knownSecret(services),
      });

export const answerCase = async (
  services: Services,
  input: z.input<typeof answerCaseCall.input>,
) =>
  signedInId(services.backend)
    ? callServer(services.backend, answerCaseCall, input)
    : callServer(services.backend, answerCaseAsVisitorCall, {
        ...input,
        secret: await knownSecret(services),
      });
