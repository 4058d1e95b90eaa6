import { en } from '../en';

export const { settings } = en;
