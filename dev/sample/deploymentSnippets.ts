import type { SampleSnippet } from './sampleSnippet';

export const DEPLOYMENT_SNIPPETS: SampleSnippet[] = [
  {
    title: 'Postgres service',
    description: 'A local database for Docker Compose, with a health check and a named volume.',
    language: 'yaml',
    category: 'DevOps',
    tags: ['docker', 'postgres'],
    copyCount: 10,
    ageInHours: 11,
    code: `services:
  db:
    image: postgres:17
    ports:
      - "127.0.0.1:5432:5432"
    environment:
      POSTGRES_PASSWORD: \${DB_PASSWORD:?}
    volumes:
      - db-data:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "-U", "postgres"]
      interval: 5s
      retries: 10

volumes:
  db-data:`,
  },
  {
    title: 'Multi-stage Node image',
    description: 'Builds with the dev dependencies and ships without them.',
    language: 'dockerfile',
    category: 'DevOps',
    tags: ['docker', 'node'],
    copyCount: 9,
    ageInHours: 46,
    isFavorite: true,
    code: `FROM node:22-slim AS build
WORKDIR /app
COPY package*.json ./
RUN npm ci
COPY . .
RUN npm run build && npm prune --omit=dev

FROM node:22-slim
ENV NODE_ENV=production
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules ./node_modules
COPY --from=build /app/dist ./dist
USER node
CMD ["node", "dist/server.js"]`,
  },
  {
    title: 'Nginx reverse proxy',
    description: 'Forwards a domain to a local app and keeps the client address.',
    language: 'nginx',
    category: 'DevOps',
    tags: ['http', 'network'],
    copyCount: 7,
    ageInHours: 330,
    code: `server {
    listen 80;
    server_name {{domain}};

    location / {
        proxy_pass http://127.0.0.1:{{port=3000}};
        proxy_set_header Host $host;
        proxy_set_header X-Forwarded-For $proxy_add_x_forwarded_for;
        proxy_set_header X-Forwarded-Proto $scheme;
    }
}`,
  },
  {
    title: 'Restart a deployment',
    description: 'Replaces the pods gradually and waits until the new ones are ready.',
    language: 'bash',
    category: 'DevOps',
    tags: ['kubernetes'],
    copyCount: 22,
    ageInHours: 165,
    code: `kubectl -n {{namespace=default}} \\
  rollout restart deployment/{{name}}
kubectl -n {{namespace}} \\
  rollout status deployment/{{name}}`,
  },
  {
    title: 'Health probes',
    description: 'Readiness decides whether a pod gets traffic. Liveness decides whether it is restarted.',
    language: 'yaml',
    category: 'DevOps',
    tags: ['kubernetes', 'http'],
    copyCount: 3,
    ageInHours: 1500,
    code: `readinessProbe:
  httpGet:
    path: /ready
    port: 8080
  periodSeconds: 5
livenessProbe:
  httpGet:
    path: /health
    port: 8080
  initialDelaySeconds: 15
  failureThreshold: 3`,
  },
  {
    title: 'Versioned S3 bucket',
    description: 'Keeps the earlier versions of every object.',
    language: 'hcl',
    category: 'DevOps',
    tags: ['terraform', 'aws'],
    copyCount: 0,
    ageInHours: 4200,
    code: `resource "aws_s3_bucket" "backups" {
  bucket = "\${var.project}-backups"
}

resource "aws_s3_bucket_versioning" "backups" {
  bucket = aws_s3_bucket.backups.id

  versioning_configuration {
    status = "Enabled"
  }
}`,
  },
];
