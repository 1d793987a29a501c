from flask_smorest import Blueprint

from kinbell.groups.routes import groups, invites, members, sign_in

blueprint = Blueprint("groups", __name__)
blueprint.register_blueprint(sign_in.blueprint)
blueprint.register_blueprint(groups.blueprint)
blueprint.register_blueprint(members.blueprint)
blueprint.register_blueprint(invites.blueprint)
