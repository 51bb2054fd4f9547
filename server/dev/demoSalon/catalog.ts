import type {Service} from '../../src/schemas/service.js';
import type {MemberActor} from '../../src/services/shopScope.js';
import shopCenter from './shopCenter.json' with {type: 'json'};

/** The ids are constant, so a signed-in preview stays valid across restarts. */
function createId(index: number): string {
  return `10705000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const SHOP_ID = createId(1);

export const FIX_AT_SHOP = {...shopCenter, accuracy: 12};

export const MEMBERSHIP_IDS = {
  grace: createId(101),
  mai: createId(102),
  linh: createId(103),
  hana: createId(104),
  kim: createId(105),
  rosa: createId(106),
  tina: createId(107),
  amy: createId(108),
  bich: createId(109),
  yen: createId(110),
};

export const SERVICE_IDS = {
  gelManicure: createId(201),
  spaPedicure: createId(202),
  acrylicFullSet: createId(203),
  dipPowder: createId(204),
  classicManicure: createId(205),
  gelPedicure: createId(206),
  polishChange: createId(207),
  browWax: createId(208),
};

export type MemberKey = keyof typeof MEMBERSHIP_IDS;
export type ServiceKey = keyof typeof SERVICE_IDS;

function defineService(
  key: ServiceKey,
  name: string,
  colorHex: Service['colorHex'],
  durationMin: number,
  turnWeight = 1,
) {
  const id = SERVICE_IDS[key];
  return {id, shopId: SHOP_ID, name, colorHex, durationMin, turnWeight};
}

export const SERVICES = [
  defineService('gelManicure', 'Gel Manicure', '#EC4899', 45),
  defineService('spaPedicure', 'Spa Pedicure', '#14B8A6', 50),
  defineService('acrylicFullSet', 'Acrylic Full Set', '#A970F7', 75),
  defineService('dipPowder', 'Dip Powder', '#F97316', 60),
  defineService('classicManicure', 'Classic Manicure', '#DC2626', 30),
  defineService('gelPedicure', 'Gel Pedicure', '#38BDF8', 60),
  defineService('polishChange', 'Polish Change', '#EAB308', 15, 0.5),
  defineService('browWax', 'Brow Wax', '#1D4ED8', 10, 0.5),
];

export const EXCLUDED_SERVICE_IDS: Partial<Record<MemberKey, string[]>> = {
  hana: [SERVICE_IDS.acrylicFullSet],
  kim: [SERVICE_IDS.spaPedicure, SERVICE_IDS.gelPedicure],
};

export function getActor(member: MemberKey, timeZone: string): MemberActor {
  const role = member === 'grace' ? 'manager' : 'technician';
  return {
    shopId: SHOP_ID,
    membershipId: MEMBERSHIP_IDS[member],
    role,
    timeZone,
  };
}
