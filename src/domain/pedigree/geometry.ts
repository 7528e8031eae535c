export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A rectangle whose property names match those of an absolutely positioned view's style. */
export interface Frame extends Size {
  readonly left: number;
  readonly top: number;
}
