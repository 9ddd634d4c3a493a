// An input bound to one field of a draft, so that a key typed in another does not redraw it.
import { memo } from 'react';

function DraftField({ as: Input, name, change, ...props }) {
  return <Input onChange={(value) => change({ [name]: value })} {...props} />;
}

export default memo(DraftField);
