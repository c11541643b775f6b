import { selectOffline } from '../slices/connection';
import { selectReader } from '../slices/device';
import { selectNow } from '../slices/time';
import { useAppSelector } from '../store';

/** The time, to within 15 seconds. A list's rows should select what they derive from it instead. */
export const useNow = () => useAppSelector(selectNow);

export const useOffline = () => useAppSelector(selectOffline);

export const useReader = () => useAppSelector(selectReader);
