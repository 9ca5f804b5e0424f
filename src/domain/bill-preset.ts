/** The common items of a bill. `isWholeHome` is false when the user is asked for the room. */
export const BILL_PRESETS = [
  { name: 'houseCleaning', roomPart: null, isWholeHome: true, hasAmountField: true },
  { name: 'airConditionerCleaning', roomPart: 'airConditioner', isWholeHome: false, hasAmountField: true },
  { name: 'wallpaper', roomPart: 'wall', isWholeHome: false, hasAmountField: true },
  { name: 'flooring', roomPart: 'floor', isWholeHome: false, hasAmountField: true },
  { name: 'cushionFloor', roomPart: 'floor', isWholeHome: false, hasAmountField: true },
  { name: 'tatami', roomPart: 'floor', isWholeHome: false, hasAmountField: true },
  { name: 'keyExchange', roomPart: 'lock', isWholeHome: true, hasAmountField: true },
  { name: 'consumptionTax', roomPart: null, isWholeHome: true, hasAmountField: true },
  { name: 'discount', roomPart: null, isWholeHome: true, hasAmountField: false },
  { name: 'deposit', roomPart: null, isWholeHome: true, hasAmountField: false },
] as const;

export type BillPreset = (typeof BILL_PRESETS)[number];
