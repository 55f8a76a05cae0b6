import { SPOT_TYPES } from '@fellglow/core/api/pois';
import { positionSchema } from '@fellglow/core/api/position';
import type { Place } from '@fellglow/core/geo/place';
import { SPOT_LIMITS } from '@fellglow/core/waypoints/limits';
import { z } from 'zod';
import type { SpotDraft } from '@/db/schema/spots';
import type { Formatter } from '@/i18n/formatter';
import { createNameField, createNumberField, optionalTextField } from '../formFields';
import type { PoiParams } from '../poiParams';

export function createSpotDraft(place: Place, poi: PoiParams): SpotDraft {
  return {
    name: place.name ?? '',
    lat: place.lat,
    lon: place.lon,
    elevationM: place.elevationM,
    zone: place.zone,
    type: poi.type ?? 'viewpoint',
    osmId: poi.osmId ?? null,
    viewAzimuthDeg: place.viewAzimuthDeg ?? null,
    subjectLat: place.subject?.lat ?? null,
    subjectLon: place.subject?.lon ?? null,
    subjectHeightM: place.subject?.heightM ?? null,
    subjectName: null,
    note: null,
    travelMinutes: null,
  };
}

/** The default values for editing `spot`, and the schema that turns the values back into a spot. */
export function createSpotForm(spot: SpotDraft, format: Formatter) {
  const unit = format.units.height;
  const elevation = createNumberField(spot.elevationM, SPOT_LIMITS.elevationM, format, unit);
  const subjectHeight = createNumberField(
    spot.subjectHeightM,
    SPOT_LIMITS.subjectHeightM,
    format,
    unit,
  );
  const viewAzimuth = createNumberField(spot.viewAzimuthDeg, SPOT_LIMITS.viewAzimuthDeg, format);
  const travelMinutes = createNumberField(spot.travelMinutes, SPOT_LIMITS.travelMinutes, format);

  const schema = z
    .object({
      name: createNameField(),
      type: z.enum(SPOT_TYPES),
      position: positionSchema,
      zone: z.string(),
      elevation: elevation.schema,
      viewAzimuth: viewAzimuth.schema,
      subject: positionSchema.nullable(),
      subjectName: optionalTextField,
      subjectHeight: subjectHeight.schema,
      travelMinutes: travelMinutes.schema,
      note: optionalTextField,
    })
    .transform((values): SpotDraft => ({
      ...spot,
      ...values.position,
      name: values.name,
      type: values.type,
      zone: values.zone,
      elevationM: values.elevation,
      viewAzimuthDeg: values.viewAzimuth,
      subjectLat: values.subject?.lat ?? null,
      subjectLon: values.subject?.lon ?? null,
      subjectName: values.subjectName,
      subjectHeightM: values.subjectHeight,
      travelMinutes: values.travelMinutes === null ? null : Math.round(values.travelMinutes),
      note: values.note,
    }));

  const { subjectLat, subjectLon } = spot;
  const hasSubject = subjectLat !== null && subjectLon !== null;
  const defaultValues: z.input<typeof schema> = {
    name: spot.name,
    type: spot.type,
    position: { lat: spot.lat, lon: spot.lon },
    zone: spot.zone,
    elevation: elevation.defaultText,
    viewAzimuth: viewAzimuth.defaultText,
    subject: hasSubject ? { lat: subjectLat, lon: subjectLon } : null,
    subjectName: spot.subjectName ?? '',
    subjectHeight: subjectHeight.defaultText,
    travelMinutes: travelMinutes.defaultText,
    note: spot.note ?? '',
  };
  return { schema, defaultValues };
}

export type SpotFormValues = ReturnType<typeof createSpotForm>['defaultValues'];

/** Makes `setValue` behave like typing into the field. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true };
