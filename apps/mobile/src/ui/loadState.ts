interface LoadControls {
  refetch: () => Promise<unknown>;
  /** Set while a paged list has more to load. */
  nextPage?: { load: () => void; hasFailed: boolean };
}

export interface UnavailableState extends LoadControls {
  status: 'loading' | 'offline' | 'error' | 'no_access' | 'not_found';
  data?: undefined;
  errorMessage?: string;
}

/** Data for a screen, or the reason why there is none. */
export type LoadState<Data> = (LoadControls & { status: 'ready'; data: Data }) | UnavailableState;

export function mapLoadState<Data, Result>(
  state: LoadState<Data>,
  transform: (data: Data) => Result,
): LoadState<Result> {
  return state.status === 'ready' ? { ...state, data: transform(state.data) } : state;
}
