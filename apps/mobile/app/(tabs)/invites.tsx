export { InviteListScreen as default } from '../../src/features/invites/screen/InviteListScreen';
