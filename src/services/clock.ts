export interface Clock {
  readonly getCurrentTime: () => Date;
}
