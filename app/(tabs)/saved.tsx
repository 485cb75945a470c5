export { SavedScreen as default } from '../../src/components/saved/SavedScreen';
