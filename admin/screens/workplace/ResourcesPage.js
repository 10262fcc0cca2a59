import { useState } from 'react';
import { AppText } from '../../../component/common/AppText';
import { Button } from '../../../component/common/Button';
import { Tag } from '../../../component/common/Tag';
import { useAccount } from '../../../hooks/useAccount';
import { DataTable } from '../../component/common/DataTable';
import { Page } from '../../component/common/Page';
import { EditOrDelete } from '../../component/common/EditOrDelete';
import { ResourceDialog } from '../../component/workplace/ResourceDialog';
import { useDeleteResource, useResourceTable } from '../../hooks/useWorkplace';

export default function ResourcesPage() {
  const table = useResourceTable();
  const removal = useDeleteResource();
  const [editing, setEditing] = useState(null);
  const columns = [
    {
      title: 'Title',
      sort: 'title',
      flex: 2,
      cell: ({ title }) => <AppText variant="control">{title}</AppText>,
    },
    {
      title: 'Category',
      sort: 'category',
      flex: 1.5,
      cell: ({ category }) => <Tag label={category} />,
    },
    { title: 'Link', flex: 3, cell: ({ url }) => url },
    {
      title: 'Actions',
      untitled: true,
      width: 104,
      cell: (resource) => (
        <EditOrDelete
          id={resource.id}
          name={resource.title}
          warning="The link goes from the app. What it leads to is not touched."
          removal={removal}
          onEdit={() => setEditing(resource)}
        />
      ),
    },
  ];

  return (
    <Page
      eyebrow={useAccount().organisation.name}
      title="Resources"
      actions={<Button compact label="Add resource" icon="add" onPress={() => setEditing({})} />}
    >
      <DataTable
        table={table}
        label="Resources"
        columns={columns}
        search="Search by title or category"
        empty={{
          icon: 'document-text-outline',
          title: 'No resources yet',
          message: 'Link to the guides, policies and contacts that people look for.',
        }}
      />
      {editing && (
        <ResourceDialog
          resource={editing}
          categories={table.query.data?.categories}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
}
