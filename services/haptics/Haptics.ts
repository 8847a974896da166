export interface Haptics {
  play(feedback: 'snap' | 'reorder' | 'destructive'): void;
}
