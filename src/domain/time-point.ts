export const TIME_POINTS = ['moveIn', 'preMoveOut', 'postBilling'] as const;
export type TimePoint = (typeof TIME_POINTS)[number];

export function mapTimePoints<Value>(getValue: (timePoint: TimePoint) => Value): Record<TimePoint, Value> {
  return {
    moveIn: getValue('moveIn'),
    preMoveOut: getValue('preMoveOut'),
    postBilling: getValue('postBilling'),
  };
}
