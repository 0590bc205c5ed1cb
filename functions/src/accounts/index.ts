export {confirmEmail} from './confirmEmail';
export {deleteAccount} from './deleteAccount';
export {mintToken} from './mintToken';
export {purgeAccount} from './purgeAccount';
export {requestSignInLink} from './requestSignInLink';
export {resetPassword} from './resetPassword';
export {signInPage} from './signInPage';
