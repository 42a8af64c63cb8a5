import type { SampleSnippet } from './sampleSnippet';

export const DATA_SNIPPETS: SampleSnippet[] = [
  {
    title: 'Top customers',
    description: 'Revenue per customer, using an inner join on orders.',
    language: 'sql',
    category: 'Database',
    tags: ['postgres', 'report'],
    copyCount: 12,
    ageInHours: 7,
    code: `SELECT c.name, SUM(o.total) AS revenue
FROM customers c
INNER JOIN orders o
  ON o.customer_id = c.id
GROUP BY c.id, c.name
ORDER BY revenue DESC
LIMIT 10;`,
  },
  {
    title: 'Self join for duplicates',
    description: 'Pairs of accounts that share an email address.',
    language: 'sql',
    category: 'Database',
    tags: ['postgres', 'cleanup'],
    copyCount: 5,
    ageInHours: 190,
    code: `SELECT a.id, b.id, a.email FROM users a
JOIN users b ON a.email = b.email
WHERE a.id < b.id
ORDER BY a.email;`,
  },
  {
    title: 'Latest row per group',
    description: 'The newest order of each customer. Needs an index on (customer_id, created_at).',
    language: 'sql',
    category: 'Database',
    tags: ['postgres', 'performance'],
    copyCount: 15,
    ageInHours: 98,
    isFavorite: true,
    code: `SELECT c.name, latest.total, latest.created_at
FROM customers c
CROSS JOIN LATERAL (
  SELECT total, created_at
  FROM orders
  WHERE customer_id = c.id
  ORDER BY created_at DESC
  LIMIT 1
) AS latest;`,
  },
  {
    title: 'Seven-day moving average',
    description: 'Averages over calendar days, so a missing day does not stretch the window.',
    language: 'sql',
    category: 'Database',
    tags: ['postgres', 'report'],
    copyCount: 1,
    ageInHours: 1300,
    code: `SELECT day, signups,
  AVG(signups) OVER (
    ORDER BY day
    RANGE INTERVAL '6 days' PRECEDING
  ) AS weekly_average
FROM daily_signups;`,
  },
  {
    title: 'Eager load relations',
    description: 'Loads users and their open orders in one query instead of N + 1.',
    language: 'python',
    category: 'Database',
    tags: ['sqlalchemy', 'performance'],
    copyCount: 7,
    ageInHours: 260,
    code: `from sqlalchemy import select
from sqlalchemy.orm import contains_eager


def users_with_open_orders(session):
    query = select(User).join(User.orders)
    query = query.where(Order.status == "open")
    query = query.options(contains_eager(User.orders))
    return session.scalars(query).unique().all()`,
  },
  {
    title: 'CSV to JSON Lines',
    description:
      'Streams the rows, so the file can be larger than memory. Handles the byte order mark that Excel writes.',
    language: 'python',
    category: 'Tools',
    tags: ['csv', 'json', 'scripting'],
    copyCount: 6,
    ageInHours: 560,
    code: `import csv
import json
import sys

with open(sys.argv[1], newline="", encoding="utf-8-sig") as file:
    for row in csv.DictReader(file):
        print(json.dumps(row, ensure_ascii=False))`,
  },
];
