import * as v from 'valibot';

export const MapSettingsSchema = v.object({ styleUrl: v.nullable(v.string()) });
