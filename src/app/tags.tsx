export { TagListScreen as default } from '../screens/tags/tag-list-screen';
