import type {User} from '../../../domain/account/user';
import {defineCollection} from '../core/collection';

export const users = defineCollection<User>('users');
