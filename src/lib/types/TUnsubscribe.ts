export type TUnsubscribe = () => void;
