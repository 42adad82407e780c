/** Returns `min` when it is above `max`. */
export function clampNumber(value: number, min: number, max: number): number {
	"worklet";
	return Math.max(min, Math.min(max, value));
}
