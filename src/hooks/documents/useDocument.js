import { useSelector } from 'react-redux';

import { loadDocument } from '../../services/documents/index.js';
import {
  selectDocumentView,
  selectIsDocumentLoaded,
} from '../../store/index.js';
import { useLoader } from '../common/useLoader.js';

export const useDocument = id => {
  const view = useSelector(state => selectDocumentView(state, id));
  const isLoaded = useSelector(state => selectIsDocumentLoaded(state, id));
  const { isLoading, error } = useLoader(loadDocument, id, !isLoaded);
  return { ...view, isLoading: isLoading && !view.document, error };
};
