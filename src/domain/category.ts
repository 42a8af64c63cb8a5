export interface Category {
  id: string;
  name: string;
  snippetCount: number;
}
