import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ODOMETER_KM = 20_000_000;

export const idSchema = z.string().min(1).max(64);
export const labelSchema = z.string().min(1).max(MAX_LABEL_LENGTH);
export const noteSchema = z.string().min(1).max(MAX_NOTE_LENGTH).nullable();
export const odometerKmSchema = z.number().min(0).max(MAX_ODOMETER_KM);
export const percentSchema = z.number().min(0).max(100);
