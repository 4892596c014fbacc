import {account} from './account';
import {assistant} from './assistant';
import {booking} from './booking';
import {call} from './call';
import type {Area, Job} from './core/area';
import {desk} from './desk';
import {directory} from './directory';
import {files} from './files';
import {health} from './health';
import {messages} from './messages';
import {migrations} from './migrations';
import {notices} from './notices';
import {patients} from './patients';
import {payments} from './payments';
import {plans} from './plans';
import {privacy} from './privacy';
import {safety} from './safety';
import {scales} from './scales';
import {scheduling} from './scheduling';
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
  files,
  messages,
  patients,
  safety,
  scales,
  notices,
  verification,
  support,
  desk,
  health(() => jobs),
  privacy,
  migrations,
];

export const endpoints = areas.flatMap(area => area.endpoints ?? []);
export const jobs: Job[] = areas.flatMap(area => area.jobs ?? []);
export const triggers = areas.flatMap(area => area.triggers ?? []);
export const webhooks = areas.flatMap(area => area.webhooks ?? []);
export const commands = areas.flatMap(area => area.commands ?? []);
