export const SAMPLE_COLORS = {
  sand: '#f7ebcb',
  timber: '#dba86c',
  brick: '#dc9473',
  slate: '#6c7a89',
  sky: '#b9d8ee',
  water: '#6fb1dc',
  leaf: '#8dbb6c',
  darkLeaf: '#3f6b45',
  blossom: '#eba3b4',
  lavender: '#b39ddb',
  markup: '#d13a2c',
} as const;
