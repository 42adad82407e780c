// expo-speech multiplies the rate by 0.5 on iOS, where a native rate of 0.68 is double speed.
const IOS_DOUBLE_SPEED_RATE = 1.36;

/** Converts a multiple of normal speed to expo-speech's `rate` option. */
export function mapSpeechRate(rate: number, operatingSystem: string): number {
	if (operatingSystem !== "ios" || rate <= 1) return rate;
	return 1 + (rate - 1) * (IOS_DOUBLE_SPEED_RATE - 1);
}
