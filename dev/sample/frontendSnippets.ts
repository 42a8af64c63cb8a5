import type { SampleSnippet } from './sampleSnippet';

export const FRONTEND_SNIPPETS: SampleSnippet[] = [
  {
    title: 'useDebounce hook',
    description: 'Delays a fast-changing value until typing pauses. Good for search fields.',
    language: 'typescript',
    category: 'Frontend',
    tags: ['react', 'hooks'],
    copyCount: 24,
    ageInHours: 2,
    isFavorite: true,
    isPinned: true,
    code: `export function useDebounce<T>(value: T, ms = 150) {
  const [current, setCurrent] = useState(value);

  // Restart the timer on every change
  useEffect(() => {
    const id = setTimeout(() => {
      setCurrent(value);
    }, ms);
    return () => clearTimeout(id);
  }, [value, ms]);

  return current;
}`,
    versions: [
      {
        ageInHours: 25,
        code: `export function useDebounce<T>(value: T, ms = 150) {
  const [current, setCurrent] = useState(value);

  // Restart the timer on every change
  useEffect(() => {
    setTimeout(() => {
      setCurrent(value);
    }, ms);
  }, [value, ms]);

  return current;
}`,
      },
      {
        ageInHours: 656,
        code: `export function useDebounce(value: string, ms = 300) {
  const [current, setCurrent] = useState(value);

  useEffect(() => {
    setTimeout(() => {
      setCurrent(value);
    }, ms);
  }, [value, ms]);

  return current;
}`,
      },
      {
        ageInHours: 7439,
        code: `export function useDebounce(value: string) {
  const [current, setCurrent] = useState(value);

  useEffect(() => {
    setTimeout(() => setCurrent(value), 300);
  }, [value]);

  return current;
}`,
      },
    ],
  },
  {
    title: 'useMediaQuery hook',
    description: 'Renders again when a CSS media query starts or stops matching.',
    language: 'typescript',
    category: 'Frontend',
    tags: ['react', 'hooks', 'responsive'],
    copyCount: 11,
    ageInHours: 52,
    code: `export function useMediaQuery(query: string) {
  const subscribe = useCallback(
    (notify: () => void) => {
      const list = matchMedia(query);
      list.addEventListener('change', notify);
      return () => list.removeEventListener('change', notify);
    },
    [query],
  );

  return useSyncExternalStore(
    subscribe,
    () => matchMedia(query).matches,
    () => false, // on the server
  );
}`,
  },
  {
    title: 'Error boundary',
    description: 'Shows a fallback instead of a blank page when a child throws while rendering.',
    language: 'tsx',
    category: 'Frontend',
    tags: ['react', 'errors'],
    copyCount: 4,
    ageInHours: 410,
    code: `type Props = PropsWithChildren<{ fallback: ReactNode }>;

export class ErrorBoundary extends Component<Props> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <div role="alert">{this.props.fallback}</div>;
    }
    return this.props.children;
  }
}`,
  },
  {
    title: 'Responsive card grid',
    description: 'As many columns as fit, with no media query.',
    language: 'css',
    category: 'Frontend',
    tags: ['layout', 'responsive'],
    copyCount: 17,
    ageInHours: 28,
    isFavorite: true,
    code: `.cards {
  display: grid;
  gap: 1rem;
  grid-template-columns: repeat(
    auto-fill,
    minmax(min(16rem, 100%), 1fr)
  );
}`,
  },
  {
    title: 'Visually hidden',
    description: 'Hides an element on screen and keeps it for screen readers.',
    language: 'css',
    category: 'Frontend',
    tags: ['a11y'],
    copyCount: 6,
    ageInHours: 1900,
    code: `.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}`,
  },
  {
    title: 'Exhaustive switch',
    description: 'Stops compiling when a union gains a member that the switch does not handle.',
    language: 'typescript',
    category: 'Frontend',
    tags: ['types'],
    copyCount: 3,
    ageInHours: 980,
    code: `function area(shape: Shape): number {
  switch (shape.kind) {
    case 'circle':
      return Math.PI * shape.radius ** 2;
    case 'square':
      return shape.side ** 2;
    default:
      return shape satisfies never;
  }
}`,
  },
  {
    title: 'Confirm dialog without a library',
    description: 'Open it with showModal(), then read returnValue in the close event.',
    language: 'html',
    category: 'Frontend',
    tags: ['a11y', 'forms'],
    copyCount: 0,
    ageInHours: 2600,
    code: `<dialog id="confirm" aria-labelledby="question">
  <form method="dialog">
    <p id="question">Delete this file?</p>
    <button value="cancel" autofocus>Cancel</button>
    <button value="delete">Delete</button>
  </form>
</dialog>`,
  },
];
