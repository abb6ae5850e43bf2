import { createWordSet } from '../text/functionWords';

/** Locations whose weather people report: "100 in Dallas". Rooms where people take a reading are not here. */
export const WEATHER_LOCATIONS = createWordSet(`
  garden yard backyard patio porch balcony terrace greenhouse conservatory beach desert city town sun
  spain portugal italy greece cyprus turkey france egypt morocco india dubai australia mexico thailand
  london paris madrid seville rome athens lisbon majorca tenerife sydney melbourne perth adelaide brisbane
  texas arizona florida california nevada georgia oklahoma dallas houston austin phoenix tucson vegas miami
  atlanta orlando sacramento chicago
`);

/** Things and locations that have a temperature of their own: "the hot tub was 100". */
export const AMBIENT_SUBJECTS: ReadonlySet<string> = new Set([
  ...WEATHER_LOCATIONS,
  ...createWordSet(`
    tub jacuzzi sauna spa pool sea lake bath shower car bus train tent caravan office kitchen bedroom attic loft
    house flat apartment classroom gym studio thermostat heating heater boiler radiator tank dough yoghurt yogurt
    compost bottle radio
  `),
]);
