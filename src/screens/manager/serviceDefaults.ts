import type {TFunction} from 'i18next';
import type {
  CreateServiceRequest,
  Service,
  ServiceColor,
} from '../../api/generatedApi';
import {servicePalette} from '../../theme';

const [pink, red, orange, gold, , , teal, sky, blue, violet] = servicePalette;

const STARTER_SERVICES = [
  {key: 'gelManicure', color: pink, durationMin: 45},
  {key: 'classicManicure', color: red, durationMin: 30},
  {key: 'spaPedicure', color: teal, durationMin: 50},
  {key: 'gelPedicure', color: sky, durationMin: 60},
  {key: 'acrylicFullSet', color: violet, durationMin: 75},
  {key: 'acrylicFill', color: blue, durationMin: 50},
  {key: 'dipPowder', color: orange, durationMin: 60},
  {key: 'polishChange', color: gold, durationMin: 15},
] as const;

export function getStarterServices(t: TFunction): CreateServiceRequest[] {
  return STARTER_SERVICES.map(({key, color, durationMin}) => ({
    name: t(`manage.starter.${key}`),
    colorHex: color.hex,
    durationMin,
  }));
}

/** Returns the first of the palette colours that the fewest of `services` use. */
export function proposeColor(services: Service[]): ServiceColor {
  const countUses = (hex: string) =>
    services.filter(service => service.colorHex === hex).length;
  return servicePalette
    .map(({hex}) => hex)
    .reduce((leastUsed, hex) =>
      countUses(hex) < countUses(leastUsed) ? hex : leastUsed,
    );
}
