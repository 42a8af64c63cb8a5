import type { SampleSnippet } from './sampleSnippet';

export const ALGORITHM_SNIPPETS: SampleSnippet[] = [
  {
    title: 'Binary search',
    description: 'The first index whose item is not less than the target. O(log n).',
    language: 'python',
    category: 'Algorithms',
    tags: ['search', 'arrays'],
    copyCount: 5,
    ageInHours: 120,
    code: `def lower_bound(items, target):
    low, high = 0, len(items)
    while low < high:
        middle = (low + high) // 2
        if items[middle] < target:
            low = middle + 1
        else:
            high = middle
    return low`,
  },
  {
    title: 'Shortest paths',
    description: "Dijkstra's algorithm. The weights must not be negative.",
    language: 'python',
    category: 'Algorithms',
    tags: ['graphs', 'heap'],
    copyCount: 2,
    ageInHours: 1100,
    code: `from heapq import heappop, heappush


def shortest_paths(graph, source):
    distances = {}
    queue = [(0, source)]
    while queue:
        distance, node = heappop(queue)
        if node in distances:
            continue
        distances[node] = distance
        for neighbor, weight in graph.get(node, []):
            heappush(queue, (distance + weight, neighbor))
    return distances`,
  },
  {
    title: 'Merge intervals',
    description: 'Sorts by start, then extends the last range while the next one overlaps it.',
    language: 'rust',
    category: 'Algorithms',
    tags: ['arrays', 'sorting'],
    copyCount: 3,
    ageInHours: 64,
    code: `fn merge(mut ranges: Vec<(i32, i32)>) -> Vec<(i32, i32)> {
    ranges.sort_unstable();
    let mut merged: Vec<(i32, i32)> = Vec::new();
    for (start, end) in ranges {
        match merged.last_mut() {
            Some(last) if start <= last.1 => last.1 = last.1.max(end),
            _ => merged.push((start, end)),
        }
    }
    merged
}`,
  },
  {
    title: 'LRU cache',
    description: 'A LinkedHashMap in access order evicts the least recently used entry.',
    language: 'java',
    category: 'Algorithms',
    tags: ['cache'],
    copyCount: 1,
    ageInHours: 3600,
    code: `class LruCache<K, V> extends LinkedHashMap<K, V> {
    private final int capacity;

    LruCache(int capacity) {
        super(16, 0.75f, true);
        this.capacity = capacity;
    }

    @Override
    protected boolean removeEldestEntry(Map.Entry<K, V> eldest) {
        return size() > capacity;
    }
}`,
  },
];
