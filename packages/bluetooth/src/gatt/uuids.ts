/** The full 128-bit form, in lower case. */
export type Uuid = string;

/** One characteristic of one service. */
export interface Attribute {
  service: Uuid;
  characteristic: Uuid;
}

export const shortUuid = (assigned: number): Uuid =>
  `${assigned.toString(16).padStart(8, '0')}-0000-1000-8000-00805f9b34fb`;

export const attributeAt = (service: number, characteristic: number): Attribute => ({
  service: shortUuid(service),
  characteristic: shortUuid(characteristic),
});

export const keyOf = ({ service, characteristic }: Attribute): string => `${service}/${characteristic}`;

/** Numbers assigned by the Bluetooth SIG. */
export const attributes = {
  bloodPressure: attributeAt(0x1810, 0x2a35),
  cuffPressure: attributeAt(0x1810, 0x2a36),
  weight: attributeAt(0x181d, 0x2a9d),
  bodyComposition: attributeAt(0x181b, 0x2a9c),
  temperature: attributeAt(0x1809, 0x2a1c),
  heartRate: attributeAt(0x180d, 0x2a37),
  battery: attributeAt(0x180f, 0x2a19),
  currentTime: attributeAt(0x1805, 0x2a2b),
  systemId: attributeAt(0x180a, 0x2a23),
  modelNumber: attributeAt(0x180a, 0x2a24),
  serialNumber: attributeAt(0x180a, 0x2a25),
  firmware: attributeAt(0x180a, 0x2a26),
  userControl: attributeAt(0x181c, 0x2a9f),
  birthDate: attributeAt(0x181c, 0x2a85),
  sex: attributeAt(0x181c, 0x2a8c),
  height: attributeAt(0x181c, 0x2a8e),
  changeCounter: attributeAt(0x181c, 0x2a99),
} satisfies Record<string, Attribute>;
