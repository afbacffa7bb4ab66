import { Emitter } from '@/lib/Emitter';
import type { BooleanSource, Unsubscribe } from '@/services/types';

export class FakeBooleanSource implements BooleanSource {
  private readonly valueChanged = new Emitter<boolean>();
  private value = true;

  readonly getValue = (): boolean => this.value;

  readonly subscribe = (listener: (value: boolean) => void): Unsubscribe =>
    this.valueChanged.subscribe(listener);

  setValue(value: boolean): void {
    this.value = value;
    this.valueChanged.emit(value);
  }
}
