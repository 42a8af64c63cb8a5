import type { Category } from '../../domain/category';
import { getNameKey } from '../../domain/nameKey';
import type { CategoryRepository } from '../repository';
import type { RepositoryContext } from '../repositoryContext';
import { assertNameAvailable, sortByName } from './names';
import { getIdByName, upsertCategories } from './upsertByName';

export function createCategoryRepository({ database }: RepositoryContext): CategoryRepository {
  return {
    listCategories: async () =>
      sortByName(
        await database.executeStatement<Category>(
          'SELECT id, name, (SELECT count(*) FROM snippet WHERE category_id = category.id) AS snippetCount FROM category',
        ),
      ),

    createCategory: name =>
      database.runTransaction(async transaction => {
        await assertNameAvailable(transaction, 'category', name, null);
        return getIdByName(name, await upsertCategories(transaction, [{ name, createdAt: null }]));
      }),

    renameCategory: (categoryId, name) =>
      database.runTransaction(async transaction => {
        await assertNameAvailable(transaction, 'category', name, categoryId);
        const sql = 'UPDATE category SET name = ?, name_key = ? WHERE id = ?';
        await transaction.executeStatement(sql, [name.trim(), getNameKey(name), categoryId]);
      }),

    deleteCategory: async categoryId => {
      await database.executeStatement('DELETE FROM category WHERE id = ?', [categoryId]);
    },
  };
}
