import { useSelector } from 'react-redux';
import { selectFormatters } from '../store/viewSlice';

export function useFormatters() {
  return useSelector(selectFormatters);
}
