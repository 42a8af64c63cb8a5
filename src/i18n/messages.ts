import type { en } from './en';

/** The English catalog defines the shape, so a key that another catalog lacks is a type error. */
export type Messages = typeof en;
