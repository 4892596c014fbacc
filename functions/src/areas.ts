import {account} from './account';
import {assistant} from './assistant';
import {booking} from './booking';
import {calendar} from './scheduling/calendar';
import {call} from './call';
import type {Area} from './core/area';
import {directory} from './directory';
import {earnings} from './payments';
import {invitations} from './patients';
import {matching} from './directory/matching';
import {messages} from './messages';
import {migrations} from './migrations';
import {notices} from './notices';
import {plans} from './plans';
import {practice} from './practice';
import {rights} from './privacy';
import {scheduling} from './scheduling';
import {sharing} from './safety';
import {threads} from './threads';
import {verification} from './verification';
import {waiting} from './waiting';

const areas: Area[] = Object.values({
  account,
  directory,
  matching,
  assistant,
  calendar,
  practice,
  call,
  booking,
  plans,
  waiting,
  earnings,
  rights,
  scheduling,
  threads,
  invitations,
  messages,
  sharing,
  notices,
  verification,
  migrations,
});

export const endpoints = areas.flatMap(area => area.endpoints ?? []);
export const jobs = areas.flatMap(area => area.jobs ?? []);
export const followers = areas.flatMap(area => area.followers ?? []);
export const webhooks = areas.flatMap(area => area.webhooks ?? []);
export const commands = areas.flatMap(area => area.commands ?? []);
