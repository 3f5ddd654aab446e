// Written by dev/sleep/fit.ts.
export const sleepWeights = {
  "constant": -5.937,
  "settling": 6.749,
  "thisMinute": 0.23,
  "nearby": 1.183,
  "earlier": 1.081
};
