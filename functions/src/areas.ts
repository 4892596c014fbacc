import {account} from './account';
import {assistant} from './assistant';
import {booking} from './booking';
import {call} from './call';
import type {Area, Job} from './core/area';
import {directory} from './directory';
import {messages} from './messages';
import {migrations} from './migrations';
import {notices} from './notices';
import {payments} from './payments';
import {plans} from './plans';
import {privacy} from './privacy';
import {record} from './record';
import {safety} from './safety';
import {scheduling} from './scheduling';
import {sealing} from './sealing';
import {support} from './support';
import {verification} from './verification';

const areas: Area[] = [
  account,
  assistant,
  scheduling,
  directory,
  payments,
  booking,
  plans,
  call,
  sealing,
  messages,
  record,
  safety,
  notices,
  verification,
  support(() => jobs),
  privacy,
  migrations,
];

export const endpoints = areas.flatMap(area => area.endpoints ?? []);
export const jobs: Job[] = areas.flatMap(area => area.jobs ?? []);
export const triggers = areas.flatMap(area => area.triggers ?? []);
export const webhooks = areas.flatMap(area => area.webhooks ?? []);
export const commands = areas.flatMap(area => area.commands ?? []);
