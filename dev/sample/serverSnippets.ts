import type { SampleSnippet } from './sampleSnippet';

export const SERVER_SNIPPETS: SampleSnippet[] = [
  {
    title: 'Graceful shutdown',
    description: 'Finishes the requests in flight before the process exits.',
    language: 'go',
    category: 'Backend',
    tags: ['http', 'signals'],
    copyCount: 8,
    ageInHours: 9,
    code: `func serve(handler http.Handler) error {
	ctx, stop := signal.NotifyContext(
		context.Background(),
		os.Interrupt, syscall.SIGTERM,
	)
	defer stop()

	server := &http.Server{
		Addr:              ":8080",
		Handler:           handler,
		ReadHeaderTimeout: 5 * time.Second,
		IdleTimeout:       time.Minute,
	}

	failed := make(chan error, 1)
	go func() {
		slog.Info("listening", "addr", server.Addr)
		failed <- server.ListenAndServe()
	}()

	select {
	case err := <-failed:
		return fmt.Errorf("listen: %w", err)
	case <-ctx.Done():
		// A second signal now ends the process at once.
		stop()
	}

	slog.Info("shutting down")
	deadline, cancel := context.WithTimeout(context.Background(), 10*time.Second)
	defer cancel()
	return server.Shutdown(deadline)
}`,
  },
  {
    title: 'Request logging middleware',
    description: 'One structured log line for each request.',
    language: 'go',
    category: 'Backend',
    tags: ['http', 'logging'],
    copyCount: 4,
    ageInHours: 620,
    code: `func logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start := time.Now()
		next.ServeHTTP(w, r)
		slog.Info("request",
			"method", r.Method,
			"path", r.URL.Path,
			"duration", time.Since(start),
		)
	})
}`,
  },
  {
    title: 'Retry with exponential backoff and jitter',
    description: 'Waits a random, growing time between attempts, so that clients do not all retry together.',
    language: 'javascript',
    category: 'Backend',
    tags: ['async', 'errors', 'http', 'node', 'resilience'],
    copyCount: 16,
    ageInHours: 33,
    isFavorite: true,
    code: `async function retry(task, attempts = 5) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await task();
    } catch (error) {
      if (attempt >= attempts) throw error;
      const delay = Math.random() * 200 * 2 ** attempt;
      await new Promise(resolve => setTimeout(resolve, delay));
    }
  }
}`,
  },
  {
    title: 'Keyset pagination',
    description: 'Stays fast on deep pages, unlike OFFSET.',
    language: 'sql',
    category: 'Database',
    tags: ['postgres', 'performance'],
    copyCount: 6,
    ageInHours: 840,
    code: `-- $1 and $2 come from the last row shown
SELECT id, title, created_at
FROM posts
WHERE (created_at, id) < ($1, $2)
ORDER BY created_at DESC, id DESC
LIMIT 50;`,
  },
  {
    title: 'Verify a webhook signature',
    description: 'Compares in constant time. Pass the raw body, before any JSON parsing.',
    language: 'ruby',
    category: 'Backend',
    tags: ['security', 'http'],
    copyCount: 2,
    ageInHours: 2200,
    code: `require "openssl"

def valid_signature?(body, signature, secret)
  digest = OpenSSL::HMAC.hexdigest("SHA256", secret, body)
  OpenSSL.secure_compare("sha256=#{digest}", signature)
end`,
  },
];
