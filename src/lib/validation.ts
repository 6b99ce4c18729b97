import { z } from 'zod';

// JavaScript's \d matches neither Arabic-Indic nor Urdu digits.
const DIGIT_PATTERN = /[0-9\u0660-\u0669\u06F0-\u06F9]/g;
const MIN_PHONE_DIGIT_COUNT = 7;
const CODE_DIGIT_COUNT = 6;

export const MAX_NOTE_LENGTH = 200;

export function extractDigits(text: string): string {
  return (text.match(DIGIT_PATTERN) ?? []).join('');
}

/** Rejects only what cannot be a number. The server parses and validates the rest. */
export const phoneSchema = z
  .string()
  .refine((phone) => extractDigits(phone).length >= MIN_PHONE_DIGIT_COUNT);

export const codeSchema = z
  .string()
  .refine((code) => extractDigits(code).length === CODE_DIGIT_COUNT);

export const profileSchema = z.object({
  displayName: z.string().trim().min(2).max(40),
  cityId: z.string().min(1),
  emergencyNote: z.string().trim().max(MAX_NOTE_LENGTH),
});

export type ProfileValues = z.infer<typeof profileSchema>;
