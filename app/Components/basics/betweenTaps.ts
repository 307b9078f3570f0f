/** A phone has all its code at hand, so a deferred part is there before a finger can be. */
export const betweenTaps = <Result>(arrival: Promise<Result>): Promise<Result> => arrival;
