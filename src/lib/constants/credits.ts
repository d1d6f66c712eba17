export const CREDITS_BY_LICENSE: Record<string, string[]> = {};
